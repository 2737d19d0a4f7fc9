import {useState} from 'react';
import {StyleSheet, TextInput} from 'react-native';
import {PanelButton, PanelLines, PanelSection} from './controls';

/** Changes the provider stand-in's data for one company and runs the real sync. */
export function MarketSection({apiUrl}: {apiUrl: string}) {
  const [symbol, setSymbol] = useState('AAPL');
  const [result, setResult] = useState('');

  async function postAction(action: string, parameters = {}) {
    const response = await fetch(`${apiUrl}/dev/${action}`, {
      method: 'POST',
      headers: {'Content-Type': 'application/json'},
      body: JSON.stringify({
        symbol: symbol.trim().toUpperCase(),
        ...parameters,
      }),
    });
    setResult(
      response.ok ? `Done: ${action} ${symbol}` : await response.text(),
    );
  }

  return (
    <PanelSection title="Next report of a company">
      <TextInput
        aria-label="Symbol"
        autoCapitalize="characters"
        value={symbol}
        onChangeText={setSymbol}
        style={styles.input}
      />
      <PanelButton
        label="publish result"
        onPress={() => postAction('publish-result')}
      />
      <PanelButton
        label="move 2 days"
        onPress={() => postAction('move-date', {dayCount: 2})}
      />
      <PanelLines lines={[result]} emptyText="The app updates live." />
    </PanelSection>
  );
}

const styles = StyleSheet.create({
  input: {
    width: 72,
    padding: 6,
    borderWidth: 1,
    borderRadius: 8,
    borderColor: '#C9C8DC',
    color: '#23233A',
  },
});
