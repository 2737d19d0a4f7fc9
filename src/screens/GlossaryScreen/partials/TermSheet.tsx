import {StyleSheet, View} from 'react-native';
import {t} from 'i18next';
import type {GlossaryTerm} from '@api/schema';
import {Card} from '@components/atoms/Card';
import {Text} from '@components/atoms/Text';
import {Sheet} from '@components/organisms/Sheet';

interface TermSheetProps {
  term: GlossaryTerm | undefined;
  isOpen: boolean;
  onClose(): void;
}

export function TermSheet({term, isOpen, onClose}: TermSheetProps) {
  if (term === undefined) {
    return null;
  }
  return (
    <Sheet title={term.name} isOpen={isOpen} onClose={onClose}>
      <View style={styles.content}>
        <Text variant="label" color="textMuted">
          {`${term.abbreviation} · ${term.industry}`}
        </Text>
        <Text variant="reading" selectable>
          {term.definition}
        </Text>
        {term.formula && (
          <Card variant="hero" style={styles.formula}>
            <Text variant="overline" color="accent">
              {t('glossary.formula')}
            </Text>
            <Text weight="semibold" color="onHero" selectable>
              {term.formula}
            </Text>
          </Card>
        )}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({content: {gap: 12}, formula: {gap: 4}});
