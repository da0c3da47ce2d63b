import type {ReactElement} from 'react';

import {SystemSettingsPill} from 'src/components/buttons/SystemSettingsPill';
import {Notice} from 'src/components/feedback/Notice';
import {useAppSelector} from 'src/hooks/useAppSelector';
import {selectIsSessionActive, selectUpstream} from 'src/redux/selectors';
import {homeText} from 'src/text/home';

/** During a session, says when the phone's own network keeps devices offline. */
export function UpstreamNotice(): ReactElement | null {
  const isSessionActive = useAppSelector(selectIsSessionActive);
  const upstream = useAppSelector(selectUpstream);

  if (!isSessionActive) {
    return null;
  }
  if (upstream === null) {
    return (
      <Notice
        tone="warning"
        icon="cloud-off-outline"
        {...homeText.noUpstream}
        actions={<SystemSettingsPill page="network" variant="inset" />}
      />
    );
  }
  return upstream.isVpn ? (
    <Notice
      tone="info"
      icon="shield-alert-outline"
      {...homeText.vpn}
      actions={<SystemSettingsPill page="vpn" variant="inset" />}
    />
  ) : null;
}
