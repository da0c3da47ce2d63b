import {type ComponentType, type ReactElement, useMemo, useState} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import {Divider} from 'react-native-paper';

import {IconButton} from 'src/components/buttons/IconButton';
import {EmptyState} from 'src/components/feedback/EmptyState';
import {Icon} from 'src/components/icons/Icon';
import {TextBox} from 'src/components/inputs/TextBox';
import type {Client} from 'src/storage/profile';
import {clientText} from 'src/text/clients';
import {GUTTER} from 'src/theme/metrics';

import {filterClients} from './filterClients';

/** A shorter list fits on the screen, and needs no search. */
const MIN_SEARCHABLE_COUNT = 8;

type ClientListProps = {
  clients: Client[];
  header: ReactElement;
  /** Should be memoized. */
  RowComponent: ComponentType<{client: Client}>;
};

function Separator(): ReactElement {
  return <Divider bold style={styles.separator} />;
}

/** A virtualized list of clients, with search once it is long. */
export function ClientList({
  clients,
  header,
  RowComponent,
}: ClientListProps): ReactElement {
  const [query, setQuery] = useState('');
  const matches = useMemo(
    () => filterClients(clients, query),
    [clients, query],
  );
  const hasSearch = clients.length >= MIN_SEARCHABLE_COUNT || query !== '';

  return (
    <>
      {hasSearch && (
        <View style={styles.search}>
          <TextBox
            label={clientText.search}
            placeholder={clientText.search}
            value={query}
            onChangeText={setQuery}
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="search"
            leading={
              <View style={styles.searchIcon}>
                <Icon name="magnify" color="secondaryText" />
              </View>
            }
            trailing={
              query !== '' && (
                <IconButton
                  icon="close"
                  color="secondaryText"
                  label={clientText.clearSearch}
                  onPress={() => setQuery('')}
                />
              )
            }
          />
        </View>
      )}
      <FlatList
        data={matches}
        keyExtractor={client => client.id}
        renderItem={({item}) => <RowComponent client={item} />}
        ItemSeparatorComponent={Separator}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={styles.header}
        ListEmptyComponent={
          <EmptyState icon="magnify" tone="neutral" {...clientText.noMatch} />
        }
        // Mounted rows follow every tick, so keep few beyond the viewport.
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: {paddingHorizontal: GUTTER, paddingBottom: 10},
  searchIcon: {marginRight: 8},
  content: {flexGrow: 1},
  header: {paddingHorizontal: GUTTER, paddingVertical: 2},
  separator: {marginHorizontal: GUTTER},
});
