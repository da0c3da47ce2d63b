import {
  selectClients,
  selectConnectedClients,
  selectEnabledClients,
} from 'src/redux/clientSelectors';
import {
  selectGroupName,
  selectSession,
  selectSettings,
} from 'src/redux/selectors';
import type {RootState} from 'src/redux/store';
import {getBandOfFrequency} from 'src/services/sharingBackend';
import {mayEngineBeRunning} from 'src/session/session';
import {commonText} from 'src/text/common';
import {homeText} from 'src/text/home';
import {preventLineBreaks} from 'src/text/spacing';

export function selectHeadline(state: RootState): string {
  const {headlines} = homeText;
  const sessionState = selectSession(state).state;
  if (sessionState !== 'idle' && sessionState !== 'active') {
    return headlines[sessionState];
  }
  if (selectClients(state).length === 0) {
    return headlines.noClients;
  }
  const enabledCount = selectEnabledClients(state).length;
  return enabledCount === 0
    ? headlines.allDisabled
    : headlines.countConnected(
        selectConnectedClients(state).length,
        enabledCount,
      );
}

export function selectSubtitle(state: RootState): string {
  const session = selectSession(state);
  if (session.state === 'cleanupIncomplete') {
    return mayEngineBeRunning(session)
      ? homeText.possibleTraffic
      : homeText.noTraffic;
  }
  const band =
    session.state === 'active'
      ? getBandOfFrequency(session.group.frequencyMhz)
      : selectSettings(state).band;
  return commonText.joinFacts(
    selectGroupName(state),
    preventLineBreaks(commonText.formatBand(band)),
  );
}
