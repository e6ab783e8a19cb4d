import { type ReactElement, useEffect, useMemo } from 'react';

import { PDF_MIME_TYPE } from '@/config/media';

const FILL_STYLE = {
  width: '100%',
  height: '100%',
  border: 0,
  objectFit: 'contain',
} as const;

/** Asks the browser's PDF viewer for the page alone, at the frame's width. */
const PDF_PREVIEW_FRAGMENT = '#toolbar=0&navpanes=0&view=FitH';

interface Props {
  file: Blob;
  label: string;
  isPreview?: boolean;
}

/** Fills its parent. The console runs only in a browser, whose own viewers show each type. */
export function FileContent({ file, label, isPreview }: Props): ReactElement {
  const url = useMemo(() => URL.createObjectURL(file), [file]);

  useEffect(() => () => URL.revokeObjectURL(url), [url]);

  if (file.type === PDF_MIME_TYPE) {
    const source = isPreview ? url + PDF_PREVIEW_FRAGMENT : url;

    return <iframe title={label} src={source} style={FILL_STYLE} />;
  }
  if (file.type.startsWith('video/')) {
    return <video controls aria-label={label} src={url} style={FILL_STYLE} />;
  }

  return <img alt={label} src={url} style={FILL_STYLE} />;
}
