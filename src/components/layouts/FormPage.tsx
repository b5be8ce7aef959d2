import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { COLUMN_MAX_WIDTH_PT, PAGE_MAX_WIDTH_PT, SPACE } from '@/constants/layout';
import type { FormExit } from '@/hooks/useFormExit';
import { useIsWide } from '@/hooks/useIsWide';
import { ConfirmDialog } from '../modals/ConfirmDialog';
import { Banner } from './Banner';
import { ButtonRow } from './ButtonRow';
import { Page, type PageProps } from './Page';
import { ScrollBody, type ScrollBodyProps } from './ScrollBody';

interface Props extends PageProps, ScrollBodyProps {
  exit: FormExit;
  onSave: () => void;
  /** Rendered in the footer, so it stays visible while the keyboard is open. */
  preview?: ReactNode;
}

interface FooterProps {
  /** Above `children`, or beside them in the wide layout. */
  status?: ReactNode;
  children: ReactNode;
}

export function FormFooter({ status, children }: FooterProps): ReactElement {
  const isRow = useIsWide() && Boolean(status);
  return (
    <>
      <Divider />
      <View style={[styles.footer, isRow && styles.footerRow]}>
        {status ? <View style={isRow && styles.half}>{status}</View> : null}
        <View style={isRow && styles.half}>{children}</View>
      </View>
    </>
  );
}

/** Fields that scroll over a fixed Cancel and Save. */
export function FormPage({ title, actions, exit, onSave, preview, ...body }: Props): ReactElement {
  return (
    <Page title={title} actions={actions}>
      <ScrollBody {...body} />
      <FormFooter
        status={exit.failure === null ? preview : <Banner tone="error" message={exit.failure} />}
      >
        <ButtonRow
          buttons={[
            { label: 'Cancel', tone: 'outlined', onPress: exit.cancel },
            { label: 'Save', onPress: onSave, disabled: exit.isBusy, testID: 'form-save' },
          ]}
        />
      </FormFooter>
      {exit.question && (
        <ConfirmDialog
          title="Discard your changes?"
          message="What you entered here has not been saved."
          cancelLabel="Keep editing"
          confirmLabel="Discard"
          isDestructive
          onCancel={exit.question.stay}
          onConfirm={exit.question.discard}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  footer: {
    width: '100%',
    maxWidth: COLUMN_MAX_WIDTH_PT,
    alignSelf: 'center',
    gap: SPACE.gap,
    paddingHorizontal: SPACE.gutter,
    paddingVertical: SPACE.gap,
  },
  footerRow: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: PAGE_MAX_WIDTH_PT,
    gap: SPACE.section,
  },
  half: { flex: 1 },
});
