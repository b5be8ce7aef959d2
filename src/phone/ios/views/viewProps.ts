export interface ContentViewProps<Content> {
  content: Content;
  imageDirectoryUri?: string;
}

export interface WidgetViewProps<Content> extends ContentViewProps<Content> {
  /** True for the small widget family, false for the medium one. */
  isSmall: boolean;
  /** True on a tinted Home Screen and in StandBy at night, where iOS discards colours. */
  isMonochrome: boolean;
}
