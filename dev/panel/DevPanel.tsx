import {useCallback} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {useStore} from 'zustand';
import type {DevTools} from '../devTools';
import {PURCHASE_OUTCOMES} from '../fakes/billing';
import {NETWORK_MODES} from '../fakes/network';
import {getLoopbackUrl} from '../ports';
import {PanelButton, PanelLines, PanelSection, usePolledList} from './controls';
import {MarketSection} from './MarketSection';

interface InboxMessage {
  recipient: string;
  subject: string;
  code: string | null;
}

export function DevPanel({tools}: {tools: DevTools}) {
  const {ports, services, network, fakeStore, widgetPayload} = tools;
  const networkMode = useStore(network).mode;
  const purchaseOutcome = useStore(fakeStore.store).outcome;
  const widgetItems = useStore(widgetPayload).items;
  const alerts = usePolledList(services.notifier.listPending);
  const messages = usePolledList<InboxMessage>(
    useCallback(async () => {
      const response = await fetch(`${getLoopbackUrl(ports.inbox)}/messages`);
      return response.json();
    }, [ports]),
  );

  return (
    <ScrollView style={styles.panel} contentContainerStyle={styles.content}>
      <PanelSection title="Network">
        {NETWORK_MODES.map(mode => (
          <PanelButton
            key={mode}
            label={mode}
            isSelected={mode === networkMode}
            onPress={() => network.setState({mode})}
          />
        ))}
      </PanelSection>
      <PanelSection title="Inbox">
        <PanelLines
          lines={messages
            .slice(0, 3)
            .map(
              ({recipient, subject, code}) =>
                `${recipient}: ${code ?? subject}`,
            )}
          emptyText="Sign in with any address. Its code appears here."
        />
      </PanelSection>
      <MarketSection apiUrl={services.config.apiUrl} />
      <PanelSection title="Store's answer to a purchase">
        {PURCHASE_OUTCOMES.map(outcome => (
          <PanelButton
            key={outcome}
            label={outcome}
            isSelected={outcome === purchaseOutcome}
            onPress={() => fakeStore.store.setState({outcome})}
          />
        ))}
      </PanelSection>
      <PanelSection title="Subscription">
        <PanelButton label="approve or renew" onPress={fakeStore.grant} />
        <PanelButton label="expire" onPress={fakeStore.expire} />
      </PanelSection>
      <PanelSection title="Pending notifications">
        <PanelLines
          lines={alerts.map(
            ({fireAt, title}) =>
              `${new Date(fireAt).toLocaleString()}: ${title}`,
          )}
          emptyText="None"
        />
      </PanelSection>
      <PanelSection title="Widget items">
        <PanelLines
          lines={widgetItems
            .slice(0, 8)
            .map(({date, symbol, detail}) => `${date} ${symbol}: ${detail}`)}
          emptyText="None"
        />
      </PanelSection>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: {flex: 1, backgroundColor: '#FFFFFF'},
  content: {padding: 20, gap: 18},
});
