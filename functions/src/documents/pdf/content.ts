export interface PdfRow {
  label: string;
  value: string;
}

/** Everything printed on a document, already translated and formatted. */
export interface PdfContent {
  /** `certificate` has a border and a centred heading; `letter` a letterhead. */
  layout: 'certificate' | 'letter';
  language: string;
  authority: string;
  department: string;
  office: string | null;
  title: string;
  number: PdfRow;
  dates: PdfRow[];
  paragraphs: string[];
  callout: (PdfRow & { isCode: boolean; note: string | null }) | null;
  rows: PdfRow[];
  signature: { heading: string; signer: string; details: string[] } | null;
  verificationNote: string;
  url: string;
  qrContent: string;
  watermark: string | null;
}
