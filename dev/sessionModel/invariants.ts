/** Each function lists the rules that the phone breaks at this moment. */
import {FOREIGN_GROUP_NAME} from 'dev/nativeModule/SimulatedRadio';
import {getClientIdOfPeer, getPeerId} from 'src/session/peerIds';
import {type Session, getSessionFailure} from 'src/session/session';
import type {Resource} from 'src/storage/sessionRecord';

import type {ModelPhone} from './ModelPhone';

type State = Session['state'];

/** A launch goes from `idle` into the cleanup of the previous process. */
const NEXT_STATES: Record<State, State[]> = {
  idle: ['starting', 'stopping', 'error'],
  starting: ['active', 'stopping', 'error'],
  active: ['stopping', 'error'],
  stopping: ['idle', 'cleanupIncomplete'],
  error: ['idle', 'cleanupIncomplete'],
  cleanupIncomplete: ['stopping', 'error'],
};

function listBrokenRules(rules: Record<string, boolean>): string[] {
  return Object.keys(rules).filter(rule => !rules[rule]);
}

function isReleaseClaimed(session: Session, resource: Resource): boolean {
  if (session.state === 'cleanupIncomplete') {
    return session.results.some(
      result => result.resource === resource && !result.failure,
    );
  }
  return session.state === 'idle';
}

function listPeerIds(phone: ModelPhone): string[] {
  return phone.engines
    .getListeningEngines()
    .flatMap(engine => engine.peers.map(peer => peer.id));
}

function listEnabledPeerIds(phone: ModelPhone): string[] {
  return phone
    .getClients()
    .filter(client => client.enabled)
    .map(getPeerId);
}

/** Covers deleted clients and replaced keys too. An edit counts once it has settled. */
function hasDisabledPeer(phone: ModelPhone): boolean {
  const enabledPeerIds = listEnabledPeerIds(phone);
  const editedClientIds = [...phone.process.pendingCommands].map(
    ({clientId}) => clientId,
  );
  return listPeerIds(phone).some(
    peerId =>
      !enabledPeerIds.includes(peerId) &&
      !editedClientIds.includes(getClientIdOfPeer(peerId)),
  );
}

/** The calls of an ended session reject with messages like these. */
function isFailureOfEndedSession(session: Session): boolean {
  return /superseded|has ended/.test(getSessionFailure(session)?.detail ?? '');
}

export function checkTransition(
  phone: ModelPhone,
  previousState: State,
): string[] {
  const {state} = phone.getSession();
  return listBrokenRules({
    [`${previousState} may lead to ${state}`]:
      NEXT_STATES[previousState].includes(state),
    'no session starts without a tap':
      state !== 'starting' || phone.process.hasUnusedTap,
  });
}

/** These rules hold at every step. */
export function checkSafety(phone: ModelPhone): string[] {
  const session = phone.getSession();
  const tunnelCount = phone.engines.getListeningEngines().length;
  return listBrokenRules({
    'at most one tunnel runs': tunnelCount <= 1,
    'no tunnel runs once its release is reported':
      tunnelCount === 0 || !isReleaseClaimed(session, 'tunnel'),
    'an ended session never fails a newer one':
      !isFailureOfEndedSession(session),
    'an active session holds the wake lock':
      session.state !== 'active' || phone.system.service.isWakeLockHeld,
    'a disabled client is not a peer':
      session.state !== 'active' || !hasDisabledPeer(phone),
    "another app's group is never removed":
      !phone.system.radio.removedGroupNames.includes(FOREIGN_GROUP_NAME),
  });
}

/** These rules hold once every timeout and late result has passed. */
export function checkQuiescence(phone: ModelPhone): string[] {
  const session = phone.getSession();
  const isActive = session.state === 'active';
  const {isWakeLockHeld} = phone.system.service;
  const engineCount = phone.engines.processes.size;
  return listBrokenRules({
    'no session is stuck': ['idle', 'active', 'cleanupIncomplete'].includes(
      session.state,
    ),
    'every command settles': phone.process.pendingCommands.size === 0,
    'the engine is released or listed as failed':
      engineCount === 0 || !isReleaseClaimed(session, 'tunnel'),
    'the group is released or listed as failed':
      !phone.hasOwnGroup() ||
      !isReleaseClaimed(session, 'group') ||
      phone.mayHaveOrphanedGroup,
    'the service is released or listed as failed':
      !isWakeLockHeld || !isReleaseClaimed(session, 'notification'),
    'an active session holds a group and one engine':
      !isActive || (phone.hasOwnGroup() && engineCount === 1),
    'every enabled client of an active session is a peer':
      !isActive ||
      listEnabledPeerIds(phone).every(id => listPeerIds(phone).includes(id)),
  });
}
