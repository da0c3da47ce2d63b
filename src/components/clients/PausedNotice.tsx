import type {ReactElement} from 'react';

import {Notice} from 'src/components/feedback/Notice';
import type {Client} from 'src/storage/profile';
import {clientText} from 'src/text/clients';
import {homeText} from 'src/text/home';

import {ResumePill} from './ResumePill';

type PausedNoticeProps = {client: Client};

export function PausedNotice({client}: PausedNoticeProps): ReactElement {
  return (
    <Notice
      tone="warning"
      icon="pause-circle-outline"
      title={homeText.paused.describeOne(client.name)}
      message={clientText.pausedMessage}
      actions={<ResumePill client={client} />}
    />
  );
}
