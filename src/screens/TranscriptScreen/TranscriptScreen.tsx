import {StyleSheet, View} from 'react-native';
import {FlashList} from '@shopify/flash-list';
import {t} from 'i18next';
import {Button} from '@components/atoms/Button';
import {IconButton} from '@components/atoms/IconButton';
import {BackHeader} from '@components/molecules/BackHeader';
import {QueryPlaceholder} from '@components/organisms/QueryPlaceholder';
import {Screen} from '@components/templates/Screen';
import {GUTTER, RAISED_SHADOW} from '@constants/theme';
import {useBottomPadding} from '@hooks/useBottomPadding';
import type {StackScreenProps} from '@navigation/routes';
import {formatFiscalPeriod} from '@utils/reports';
import {describeCall} from '@utils/transcripts';
import {FindBar} from './partials/FindBar';
import {PassageRow} from './partials/PassageRow';
import {SectionTitle} from './partials/SectionTitle';
import {SummaryPanel} from './partials/SummaryPanel';
import {isOverlapping, type Passage} from './passages';
import {useTranscriptScreen} from './useTranscriptScreen';

const FLOATING_BUTTON_CLEARANCE = 56;

function getPassageKey({segmentIndex, start}: Passage): string {
  return `${segmentIndex}:${start}`;
}

export function TranscriptScreen({route}: StackScreenProps<'Transcript'>) {
  const {id, symbol} = route.params;
  const screen = useTranscriptScreen(id);
  const {query, find, focusedRange, pattern} = screen;
  const bottomPadding = useBottomPadding();
  const transcript = query.data;

  function renderPassage({
    item: passage,
    index,
  }: {
    item: Passage;
    index: number;
  }) {
    return (
      <>
        {passage.isFirstOfSection && (
          <SectionTitle
            section={passage.segment.section}
            onJump={index === 0 ? screen.jumpToQuestions : undefined}
          />
        )}
        <PassageRow
          passage={passage}
          pattern={pattern}
          focusedRange={
            focusedRange && isOverlapping(passage, focusedRange)
              ? focusedRange
              : null
          }
        />
      </>
    );
  }

  const header = (
    <BackHeader
      title={
        transcript
          ? t('transcript.title', {
              symbol,
              period: formatFiscalPeriod(transcript),
            })
          : symbol
      }
      subtitle={transcript && describeCall(transcript)}
      actions={
        transcript && (
          <IconButton
            icon={find.search === null ? 'magnify' : 'close'}
            label={t(
              find.search === null ? 'transcript.find' : 'transcript.closeFind',
            )}
            onPress={() => find.setSearch(find.search === null ? '' : null)}
          />
        )
      }
    />
  );

  return (
    <Screen header={header} query={query}>
      {find.search !== null && (
        <FindBar
          {...find}
          search={find.search}
          hasSearched={pattern !== null}
        />
      )}
      <FlashList
        ref={screen.listRef}
        data={screen.passages}
        renderItem={renderPassage}
        keyExtractor={getPassageKey}
        ListHeaderComponent={
          transcript ? (
            <SummaryPanel
              transcriptId={id}
              query={query}
              onCitationPress={screen.showCitation}
            />
          ) : (
            <QueryPlaceholder query={query} />
          )
        }
        contentContainerStyle={{
          paddingHorizontal: GUTTER,
          paddingBottom: bottomPadding + FLOATING_BUTTON_CLEARANCE,
        }}
        keyboardDismissMode="on-drag"
      />
      {screen.isShowingCitation && (
        <View style={[styles.floating, {bottom: bottomPadding}]}>
          <Button
            icon="arrow-up"
            label={t('transcript.backToSummary')}
            onPress={screen.returnToSummary}
            style={styles.raised}
          />
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  floating: {position: 'absolute', alignSelf: 'center'},
  raised: {boxShadow: RAISED_SHADOW},
});
