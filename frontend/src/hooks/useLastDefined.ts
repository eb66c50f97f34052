import { useState } from 'react';

/** `text`, or its last defined value. It keeps a dialog's text on screen while it fades out. */
export function useLastDefined(text: string | undefined): string {
  const [lastText, setLastText] = useState(text ?? '');
  if (text !== undefined && text !== lastText) setLastText(text);
  return text ?? lastText;
}
