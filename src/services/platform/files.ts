export interface PdfWriter {
  /**
   * Renders `html` as an A4 PDF at `path`, replacing any file there. Rejects on a failure or a
   * timeout, and then leaves no file behind.
   */
  writePdf(html: string, path: string): Promise<void>;
}

/** Every path is relative to the app's documents directory, such as `reports/<id>.pdf`. */
export interface FileStorage {
  hasFile(path: string): Promise<boolean>;
  /** Also deletes the copies that `Sharer` made of the file. Resolves when there is no such file. */
  deleteFile(path: string): Promise<void>;
}

export interface Sharer {
  /** Opens the share sheet on a copy of `path` named `fileName`. A cancelled sheet resolves. */
  sharePdf(path: string, fileName: string): Promise<void>;
}

/** Android takes it from the report's CSS `@page` rule, and iOS from the writer's `padding`. */
export const PAGE_MARGIN_MM = 14;
