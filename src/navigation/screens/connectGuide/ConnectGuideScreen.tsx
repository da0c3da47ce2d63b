import {type ReactElement, useState} from 'react';

import {getTunnelName} from 'src/clients/fileNames';
import {Button} from 'src/components/buttons/Button';
import {PillSelector} from 'src/components/inputs/PillSelector';
import {Screen} from 'src/components/layout/Screen';
import {DiagnosticsRow} from 'src/components/rows/DiagnosticsRow';
import {UpstreamNotice} from 'src/components/session/UpstreamNotice';
import {useClient} from 'src/hooks/useClient';
import type {ScreenProps} from 'src/navigation/routes';
import {clientText} from 'src/text/clients';
import {commonText} from 'src/text/common';
import {guideText} from 'src/text/guide';
import {type PlatformSteps, platformStepsText} from 'src/text/platformSteps';

import {ConnectionProgress} from './ConnectionProgress';
import {GuideStep} from './GuideStep';
import {ImportActions} from './ImportActions';
import {JoinStep} from './JoinStep';
import {WorkVpnOption} from './WorkVpnOption';
import {PLATFORMS, type Platform, SCANNING_PLATFORMS} from './platforms';

const PLATFORM_OPTIONS = PLATFORMS.map(value => ({
  value,
  label: clientText.deviceTypes[value],
}));

export function ConnectGuideScreen({
  navigation,
  route,
}: ScreenProps<'ConnectGuide'>): ReactElement {
  const client = useClient(route.params.clientId);
  const [platform, setPlatform] = useState<Platform>(
    client.deviceType === 'other' ? 'windows' : client.deviceType,
  );
  const [hasWorkVpn, setHasWorkVpn] = useState(false);
  const variant = platform === 'windows' && hasWorkVpn ? 'workVpn' : 'standard';
  const steps: PlatformSteps = platformStepsText[platform](
    getTunnelName(client, variant),
  );

  return (
    <Screen
      title={guideText.formatTitle(client.name)}
      gap={18}
      footer={
        <Button label={commonText.done} onPress={() => navigation.goBack()} />
      }>
      <PillSelector
        label={guideText.platform}
        options={PLATFORM_OPTIONS}
        value={platform}
        onChange={setPlatform}
      />
      <GuideStep
        stepNumber={1}
        title={guideText.steps.install}
        {...steps.install}
      />
      <GuideStep
        stepNumber={2}
        title={guideText.steps.import}
        {...steps.import}>
        {platform === 'windows' && (
          <WorkVpnOption isOn={hasWorkVpn} onChange={setHasWorkVpn} />
        )}
        <ImportActions
          client={client}
          variant={variant}
          canScan={SCANNING_PLATFORMS.includes(platform)}
        />
      </GuideStep>
      <JoinStep stepNumber={3} tips={steps.joinTips} />
      <GuideStep
        stepNumber={4}
        title={guideText.steps.activate}
        {...steps.activate}
      />
      <UpstreamNotice />
      <ConnectionProgress client={client} />
      <DiagnosticsRow tone="indigo" />
    </Screen>
  );
}
