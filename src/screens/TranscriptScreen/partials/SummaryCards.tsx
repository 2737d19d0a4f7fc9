import {Fragment} from 'react';
import {StyleSheet, View} from 'react-native';
import {t} from 'i18next';
import type {SummarySection, TranscriptSummary} from '@api/schema';
import {Button} from '@components/atoms/Button';
import {Card} from '@components/atoms/Card';
import {Divider} from '@components/atoms/Divider';
import {Icon} from '@components/atoms/Icon';
import {Text} from '@components/atoms/Text';
import {Touchable} from '@components/atoms/Touchable';
import {CARD_GAP, TOUCH_TARGET} from '@constants/theme';
import {splitAtFigures} from '../mappers';
import type {TextRange} from '../passages';

const SECTIONS = [
  {name: 'financials', icon: 'chart-box-outline'},
  {name: 'highlights', icon: 'lightbulb-on-outline'},
  {name: 'risks', icon: 'alert-outline'},
  {name: 'guidance', icon: 'compass-outline'},
] as const;

interface SummaryCardsProps {
  summary: TranscriptSummary;
  onCitationPress(range: TextRange): void;
  onHide(): void;
}

export function SummaryCards({
  summary,
  onCitationPress,
  onHide,
}: SummaryCardsProps) {
  function showSource(section: SummarySection, lineIndex: number) {
    const citation = summary.citations.find(
      entry => entry.section === section && entry.lineIndex === lineIndex,
    );
    if (citation) {
      onCitationPress(citation);
    }
  }

  return (
    <View style={styles.cards}>
      <Card variant="hero">
        <Text role="heading" variant="overline" color="accent">
          {t('transcript.summary.headline')}
        </Text>
        <Touchable
          accessibilityHint={t('transcript.summary.lineHint')}
          onPress={() => showSource('headline', 0)}>
          <Text variant="heading" color="onHero">
            {summary.headline || t('transcript.summary.notDiscussed')}
          </Text>
        </Touchable>
        <Text variant="caption" color="onHeroMuted">
          {t(`transcript.summary.authorship.${summary.authorship}`)}
        </Text>
      </Card>
      <Card style={styles.sections}>
        {SECTIONS.map(({name, icon}) => (
          <Fragment key={name}>
            <View>
              <View style={styles.title}>
                <Icon name={icon} size={20} />
                <Text role="heading" weight="bold" style={styles.text}>
                  {t(`transcript.summary.${name}`)}
                </Text>
              </View>
              {summary[name].map((line, index) => (
                <SummaryLine
                  key={index}
                  line={line}
                  onPress={() => showSource(name, index)}
                />
              ))}
              {summary[name].length === 0 && (
                <Text color="textMuted">
                  {t('transcript.summary.notDiscussed')}
                </Text>
              )}
            </View>
            <Divider />
          </Fragment>
        ))}
        <Button
          variant="link"
          label={t('transcript.summary.hide')}
          onPress={onHide}
          style={styles.hide}
        />
      </Card>
    </View>
  );
}

function SummaryLine({line, onPress}: {line: string; onPress(): void}) {
  return (
    <Touchable
      accessibilityHint={t('transcript.summary.lineHint')}
      onPress={onPress}
      style={styles.line}>
      <Text style={styles.text}>
        {splitAtFigures(line).map((part, index) => (
          <Text key={index} weight={index % 2 === 1 ? 'bold' : undefined}>
            {part}
          </Text>
        ))}
      </Text>
      <Icon name="text-search" size={20} color="textMuted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cards: {gap: CARD_GAP},
  sections: {gap: 12, paddingBottom: 2},
  title: {flexDirection: 'row', alignItems: 'center', gap: 8, marginBottom: 4},
  line: {
    minHeight: TOUCH_TARGET,
    paddingVertical: 5,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  text: {flex: 1},
  hide: {marginTop: -10},
});
