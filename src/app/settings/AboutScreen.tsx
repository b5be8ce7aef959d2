import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { MutedText } from '@/components/controls/MutedText';
import { OutlinedGroup } from '@/components/layouts/OutlinedGroup';
import { Page } from '@/components/layouts/Page';
import { ScrollBody } from '@/components/layouts/ScrollBody';
import { Planet } from '@/components/sky/Planet';
import { Sky } from '@/components/sky/Sky';
import { SKY } from '@/constants/colors';
import { RADIUS, SPACE } from '@/constants/layout';
import appConfig from '../../../app.json';
import { ABOUT, type AboutSection } from './aboutText';

function Section({ legend, entries }: AboutSection): ReactElement {
  return (
    <OutlinedGroup legend={legend}>
      {entries.map(([title, text]) => (
        <View key={title} accessible>
          <Text variant="titleSmall">{title}</Text>
          <MutedText>{text}</MutedText>
        </View>
      ))}
    </OutlinedGroup>
  );
}

export function AboutScreen(): ReactElement {
  return (
    <Page title="About">
      <ScrollBody
        isTextOnly
        header={
          <Sky style={styles.sky}>
            <Planet planet="mars" sizePt={104} />
            <View style={styles.name}>
              <Text
                variant="headlineMedium"
                maxFontSizeMultiplier={1.5}
                style={{ color: SKY.bright }}
              >
                Othernoon
              </Text>
              <Text variant="bodyLarge" style={{ color: SKY.sunlight }}>
                Noon on other worlds
              </Text>
              <Text variant="bodySmall" style={{ color: SKY.label }}>
                Version {appConfig.expo.version}
              </Text>
            </View>
          </Sky>
        }
        secondColumn={
          <>
            <Section {...ABOUT.accuracy} />
            <Section {...ABOUT.sources} />
          </>
        }
      >
        <Section {...ABOUT.privacy} />
        <Section {...ABOUT.method} />
      </ScrollBody>
    </Page>
  );
}

const styles = StyleSheet.create({
  sky: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.gutter,
    padding: SPACE.section,
    borderRadius: RADIUS.panel,
  },
  name: { maxWidth: '100%' },
});
