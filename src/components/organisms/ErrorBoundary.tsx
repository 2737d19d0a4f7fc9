import {Component, type PropsWithChildren} from 'react';
import {View} from 'react-native';
import {t} from 'i18next';
import {EmptyState} from '@components/molecules/EmptyState';
import {GUTTER} from '@constants/theme';
import {createThemedStyles} from '@context/ThemeContext';

interface ErrorBoundaryProps extends PropsWithChildren {
  onError(error: unknown): void;
  /** Runs before the children render again. */
  onReset(): Promise<void>;
}

/** Replaces a crashed tree with a recovery screen. React offers this only to class components. */
export class ErrorBoundary extends Component<
  ErrorBoundaryProps,
  {hasCrashed: boolean}
> {
  state = {hasCrashed: false};

  static getDerivedStateFromError() {
    return {hasCrashed: true};
  }

  componentDidCatch(error: unknown) {
    this.props.onError(error);
  }

  restart = async () => {
    await this.props.onReset();
    this.setState({hasCrashed: false});
  };

  render() {
    return this.state.hasCrashed ? (
      <RecoveryScreen onRestart={this.restart} />
    ) : (
      this.props.children
    );
  }
}

function RecoveryScreen({onRestart}: {onRestart(): void}) {
  return (
    <View style={useStyles().screen}>
      <EmptyState
        icon="restart-alert"
        title={t('common.crashTitle')}
        body={t('common.crashBody')}
        actions={[{label: t('common.restart'), onPress: onRestart}]}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: {
    flex: 1,
    justifyContent: 'center',
    padding: GUTTER,
    backgroundColor: colors.background,
  },
}));
