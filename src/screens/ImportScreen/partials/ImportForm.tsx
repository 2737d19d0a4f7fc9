import {t} from 'i18next';
import {Button} from '@components/atoms/Button';
import {Card} from '@components/atoms/Card';
import {Text} from '@components/atoms/Text';
import {BackHeader} from '@components/molecules/BackHeader';
import {NoticeStrip} from '@components/molecules/NoticeStrip';
import {TextField} from '@components/molecules/TextField';
import {ConfirmationDialog} from '@components/organisms/ConfirmationDialog';
import {ScrollScreen} from '@components/templates/ScrollScreen';
import type {ImportState} from '../useImportScreen';

/** The text field comes first, so that it and its button stay above the keyboard. */
export function ImportForm({state}: {state: ImportState}) {
  const fileErrorText = state.getErrorText('file');
  return (
    <ScrollScreen header={<BackHeader title={t('watchlistImport.title')} />}>
      <Card>
        <TextField
          label={t('watchlistImport.pasteLabel')}
          placeholder={t('watchlistImport.pastePlaceholder')}
          value={state.text}
          onChangeText={state.setText}
          errorText={state.getErrorText('text')}
          autoCapitalize="characters"
          autoCorrect={false}
          multiline
        />
        <Button
          label={t('watchlistImport.review')}
          isDisabled={state.text.trim() === ''}
          isLoading={state.isUploading('text')}
          onPress={() => state.startUpload('text')}
        />
      </Card>
      <Card variant="hero">
        <Text variant="overline" color="accent">
          {t('watchlistImport.fileOverline')}
        </Text>
        <Text variant="heading" color="onHero">
          {t('watchlistImport.fileTitle')}
        </Text>
        <Text variant="caption" color="onHeroMuted">
          {t('watchlistImport.fileBody')}
        </Text>
        {fileErrorText && (
          <NoticeStrip
            tone="negative"
            icon="alert-circle"
            message={fileErrorText}
          />
        )}
        <Button
          icon="file-upload-outline"
          label={t('watchlistImport.chooseFile')}
          isLoading={state.isUploading('file')}
          onPress={() => state.startUpload('file')}
        />
      </Card>
      <ConfirmationDialog
        isOpen={state.isDiscardPending}
        onClose={state.cancelDiscard}
        icon="text-box-remove-outline"
        title={t('watchlistImport.discardTitle')}
        body={t('watchlistImport.discardBody')}
        confirmButton={{
          variant: 'destructive',
          label: t('watchlistImport.discard'),
          onPress: state.confirmDiscard,
        }}
      />
    </ScrollScreen>
  );
}
