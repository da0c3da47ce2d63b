import type {StackScreenProps} from '@react-navigation/stack';

type ClientParams = {clientId: string};

/** Params identify things. They never hold a secret. */
export type RouteParams = {
  Launch: undefined;
  Permissions: undefined;
  Home: undefined;
  Clients: undefined;
  AddClient: undefined;
  EditClient: ClientParams;
  ClientDetail: ClientParams;
  ClientQrCode: ClientParams;
  ClientLimits: ClientParams;
  ChooseClient: undefined;
  ConnectGuide: ClientParams;
  Settings: undefined;
  Privacy: undefined;
  Diagnostics: undefined;
  Report: undefined;
};

export type ScreenProps<RouteName extends keyof RouteParams> = StackScreenProps<
  RouteParams,
  RouteName
>;

// Gives `useNavigation` these routes.
declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RouteParams {}
  }
}
