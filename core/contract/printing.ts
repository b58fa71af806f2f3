import * as z from 'zod';

/** A whole web page with no scripts and no links, to show in a frame or a web view and print. */
export const printView = z.object({ html: z.string() });
export type PrintView = z.infer<typeof printView>;
