import {StyleSheet, View} from 'react-native';
import {t} from 'i18next';
import {IconButton} from '@components/atoms/IconButton';
import {Text} from '@components/atoms/Text';
import {SearchField} from '@components/molecules/SearchField';
import {GUTTER} from '@constants/theme';

interface FindBarProps {
  search: string;
  hasSearched: boolean;
  matchIndex: number;
  matchCount: number;
  setSearch(text: string): void;
  moveBy(step: number): void;
}

export function FindBar({
  search,
  hasSearched,
  matchIndex,
  matchCount,
  setSearch,
  moveBy,
}: FindBarProps) {
  const position =
    matchCount > 0
      ? t('transcript.matchPosition', {position: matchIndex + 1, matchCount})
      : t('transcript.noMatches');
  return (
    <View style={styles.bar}>
      <SearchField
        placeholder={t('transcript.find')}
        value={search}
        onChange={setSearch}
        onSubmit={() => moveBy(1)}
        autoFocus
      />
      <View style={styles.controls}>
        <Text
          variant="label"
          color="textMuted"
          aria-live="polite"
          isCompact
          style={styles.position}>
          {hasSearched && position}
        </Text>
        <IconButton
          icon="chevron-up"
          label={t('transcript.previousMatch')}
          onPress={() => moveBy(-1)}
          isDisabled={matchCount < 2}
          isPlain
        />
        <IconButton
          icon="chevron-down"
          label={t('transcript.nextMatch')}
          onPress={() => moveBy(1)}
          isDisabled={matchCount < 2}
          isPlain
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {paddingHorizontal: GUTTER},
  controls: {flexDirection: 'row', alignItems: 'center'},
  position: {flex: 1, paddingLeft: 4},
});
