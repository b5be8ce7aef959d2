export interface ContentViewProps<Content> {
  content: Content;
  imageDirectoryUri?: string;
}

export interface WidgetViewProps<Content> extends ContentViewProps<Content> {
  /** True for the small widget family, false for the medium one. */
  isSmall: boolean;
}
