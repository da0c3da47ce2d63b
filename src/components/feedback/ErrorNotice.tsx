import type {ReactElement, ReactNode} from 'react';

import type {ErrorCode} from 'src/services/appError';
import {errorText} from 'src/text/errors';

import {Notice} from './Notice';

type ErrorNoticeProps = {
  /** Nothing is shown for null. */
  errorCode: ErrorCode | null;
  actions?: ReactNode;
  onDismiss?: () => void;
};

export function ErrorNotice({
  errorCode,
  ...noticeProps
}: ErrorNoticeProps): ReactElement | null {
  if (errorCode === null) {
    return null;
  }
  return (
    <Notice
      tone="error"
      code={errorCode}
      {...errorText[errorCode]}
      {...noticeProps}
    />
  );
}
