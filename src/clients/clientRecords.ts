import {AppError} from 'src/services/appError';
import type {Client, Profile} from 'src/storage/profile';

export function getClient(profile: Profile, clientId: string): Client {
  const client = profile.clients.find(({id}) => id === clientId);
  if (client === undefined) {
    throw new AppError('CLIENT_NOT_FOUND', `No client has id ${clientId}`);
  }
  return client;
}

export function replaceClient(profile: Profile, client: Client): Profile {
  return {
    ...profile,
    clients: profile.clients.map(item =>
      item.id === client.id ? client : item,
    ),
  };
}
