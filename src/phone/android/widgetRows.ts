import type { WidgetContent, WidgetDetail } from '@/format/widget/content';

export interface WidgetRow {
  variant: 'title' | 'value' | 'body' | 'message' | 'caption';
  text: string;
  /** A right-aligned value that `text` labels. Only the wide layout shows such rows. */
  detailValue?: string;
  /** Omitted when the widget is too small. Earlier rows have priority. */
  isOptional?: boolean;
}

function createDetailRow({ label, value }: WidgetDetail): WidgetRow {
  return { variant: 'body', text: label, detailValue: value, isOptional: true };
}

/** The text of `content`, from top to bottom. */
export function getWidgetRows(content: WidgetContent): WidgetRow[] {
  // A line break in a pasted label would hide the text after it.
  const title: WidgetRow = { variant: 'title', text: content.title.replace(/\s/g, ' ') };
  const subtitle: WidgetRow = { variant: 'body', text: content.subtitle };

  switch (content.state) {
    case 'unconfigured':
    case 'choosePreset':
      return [title, { ...subtitle, variant: 'message' }];
    case 'dial':
    case 'orbit': {
      const value =
        content.state === 'dial'
          ? [content.time.digits, content.time.period].filter(Boolean).join(' ')
          : content.distance;
      const scaleRows: WidgetRow[] =
        content.state === 'orbit' && content.scaleLabel
          ? [{ variant: 'caption', text: content.scaleLabel }]
          : [];
      return [
        title,
        { variant: 'value', text: value },
        { ...subtitle, isOptional: true },
        ...content.details.map(createDetailRow),
        ...scaleRows,
        { variant: 'caption', text: content.updatedLabel },
      ];
    }
    case 'idle':
    case 'finished':
      return content.planet === 'earth'
        ? [title, subtitle]
        : [title, subtitle, { variant: 'body', text: content.earthLength }];
    case 'running':
    case 'paused':
      return [
        title,
        { ...subtitle, isOptional: true },
        { variant: 'caption', text: content.status.label },
        { variant: 'value', text: content.status.value },
      ];
  }
}

/** Includes the optional rows, because TalkBack cannot read the widget's bitmap. */
export function formatAccessibilityLabel(rows: readonly WidgetRow[]): string {
  return rows
    .map(({ text, detailValue }) => (detailValue ? `${text} ${detailValue}` : text))
    .join(', ');
}
