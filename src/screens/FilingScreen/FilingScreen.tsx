import {useCallback, useState} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {t} from 'i18next';
import {IconButton} from '@components/atoms/IconButton';
import {BackHeader} from '@components/molecules/BackHeader';
import {EmptyState} from '@components/molecules/EmptyState';
import {Screen} from '@components/templates/Screen';
import {ScrollScreen} from '@components/templates/ScrollScreen';
import {useServices} from '@context/RuntimeContext';
import {createThemedStyles} from '@context/ThemeContext';
import {useOpenUrl} from '@hooks/useOpenUrl';
import {useShowToast} from '@hooks/useShowToast';
import type {StackScreenProps} from '@navigation/routes';
import {formatFiledDate, formatForm} from '@utils/filings';
import {getPlainDocumentUrl, isOnDocumentHost, isWebUrl} from './documentUrls';

/** The bar is visible before the first progress event. */
const MIN_PROGRESS = 0.08;

export function FilingScreen({route}: StackScreenProps<'Filing'>) {
  const {filing} = route.params;
  const url = getPlainDocumentUrl(filing.reportUrl);
  const title = `${filing.symbol} · ${formatForm(filing)}`;
  const {sharing} = useServices();
  const openUrl = useOpenUrl();
  const [hasFailed, setHasFailed] = useState(false);
  const handleError = useCallback(() => setHasFailed(true), []);
  // Android does not call `shouldLoad` for the first page, so it is checked here.
  const isSecure = isOnDocumentHost(url, url);
  const browserAction = {
    label: t('filings.openInBrowser'),
    onPress: () => openUrl(url),
  };
  const retryAction = {
    label: t('common.retry'),
    onPress: () => setHasFailed(false),
  };

  const header = (
    <BackHeader
      title={title}
      subtitle={formatFiledDate(filing)}
      actions={
        <>
          <IconButton
            icon="export-variant"
            label={t('filings.share')}
            onPress={() => sharing.shareText(`${title}: ${url}`)}
          />
          <IconButton icon="open-in-new" {...browserAction} />
        </>
      }
    />
  );

  if (hasFailed || !isSecure) {
    return (
      <ScrollScreen header={header}>
        <EmptyState
          icon="file-alert-outline"
          title={t('filings.failedTitle')}
          body={t(isSecure ? 'filings.failedBody' : 'filings.insecureBody')}
          actions={isSecure ? [retryAction, browserAction] : [browserAction]}
        />
      </ScrollScreen>
    );
  }
  return (
    <Screen header={header}>
      <Document url={url} onError={handleError} />
    </Screen>
  );
}

function Document({url, onError}: {url: string; onError(): void}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const {DocumentViewer} = useServices();
  const openUrl = useOpenUrl();
  const showToast = useShowToast();
  const [progress, setProgress] = useState(0);
  const percent = Math.round(Math.max(progress, MIN_PROGRESS) * 100);

  function shouldLoad(linkUrl: string): boolean {
    const isAllowed = isOnDocumentHost(linkUrl, url);
    if (!isAllowed && isWebUrl(linkUrl)) {
      showToast({
        message: t('filings.externalLink'),
        action: {label: t('filings.open'), onPress: () => openUrl(linkUrl)},
      });
    }
    return isAllowed;
  }

  return (
    <View style={[styles.document, {paddingBottom: insets.bottom}]}>
      <DocumentViewer
        url={url}
        shouldLoad={shouldLoad}
        onProgress={setProgress}
        onError={onError}
      />
      {progress < 1 && (
        <View
          accessible
          role="progressbar"
          aria-label={t('filings.progress')}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          style={[styles.progress, {width: `${percent}%`}]}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  // Filings set black text and no background.
  document: {flex: 1, backgroundColor: 'white'},
  progress: {
    position: 'absolute',
    top: 0,
    height: 3,
    backgroundColor: colors.positiveFill,
  },
}));
