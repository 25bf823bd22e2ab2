import {
  MAX_COMMENT_LENGTH,
  hashFormContent,
  replyToQueryContract,
} from '@arzi/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Notice,
  Screen,
  SectionTitle,
  TextField,
  useToast,
} from '../../../components';
import { FormFields } from '../../../components/form';
import {
  useAction,
  useAppNavigation,
  useDevice,
  useOutbox,
} from '../../../hooks';
import type { SavedInput } from '../../../hooks/useSavedInput';
import { useESign } from '../../shared/esign/useESign';
import { StatusBanner } from '../../shared/status/StatusBanner';
import type { LoadedApplication } from './ApplicationLoader';
import { OfficeMessage } from './OfficeMessage';
import { useApplicationTitle } from './useApplicationTitle';
import { useReplyForm } from './useReplyForm';

interface Props extends LoadedApplication {
  input: SavedInput;
}

export function ReplyForm({ input, ...loaded }: Props) {
  const { t } = useTranslation(['tracking', 'form']);
  const navigation = useAppNavigation();
  const showToast = useToast();
  const device = useDevice();
  const outbox = useOutbox();
  const { application } = loaded;
  const service = useApplicationTitle(application);
  const { requestSignature, eSignModal } = useESign();
  const { form, reply, fields, validateValues } = useReplyForm(loaded, input);
  const [hasAttempted, setHasAttempted] = useState(false);
  const isReturn = application.query?.kind === 'return';
  const isEmpty =
    isReturn && reply.changedKeys.length === 0 && input.comment.trim() === '';
  const commentLabel = t('reply.comment');
  const emptyError = t(
    fields.length > 0 ? 'reply.changeRequired' : 'reply.commentRequired',
  );

  function signReply() {
    const { serviceId, version, applicantUid, applicantName } = application;
    return requestSignature({
      contentHashes: [hashFormContent(serviceId, version, reply.data)],
      description: service,
      signerName: applicantUid === null ? applicantName : undefined,
    });
  }

  const send = useAction(async () => {
    setHasAttempted(true);
    const values = validateValues();
    if (values === null || isEmpty) {
      return;
    }
    const signature = reply.needsSignature ? await signReply() : null;
    if (signature && signature.status !== 'signed') {
      return;
    }
    const { status } = await outbox.send(
      replyToQueryContract,
      {
        idempotencyKey: device.createId(),
        applicationId: application.id,
        expectedRevision: application.revision,
        comment: input.comment,
        values,
        signatureId: signature?.signatureId,
      },
      {
        label: t('reply.label', { service }),
        groupKey: application.id,
        files: form.listPendingFiles(),
      },
    );
    if (status === 'sent') {
      showToast(t('reply.sent'));
    }
    if (navigation.isFocused()) {
      navigation.popTo('Tracker', { applicationId: application.id });
    }
  });

  return (
    <Screen
      title={t('reply.title')}
      subtitle={service}
      onBack={navigation.goBack}
      scrollRef={form.scrollRef}
      banner={<StatusBanner />}
      footer={
        <>
          {send.errorMessage && (
            <Notice tone="error" message={send.errorMessage} />
          )}
          <Button
            label={t(reply.needsSignature ? 'reply.signAndSend' : 'reply.send')}
            isBusy={send.isBusy}
            onPress={send.run}
          />
        </>
      }
    >
      <OfficeMessage {...loaded} />
      {isReturn && fields.length > 0 && (
        <SectionTitle title={t('reply.corrections')} />
      )}
      {fields.length > 0 && <FormFields form={form} fields={fields} />}
      <TextField
        multiline
        label={
          isReturn
            ? commentLabel
            : t('form:optionalLabel', { label: commentLabel })
        }
        value={input.comment}
        maxLength={MAX_COMMENT_LENGTH}
        error={hasAttempted && isEmpty ? emptyError : undefined}
        onChangeText={comment => input.update({ comment })}
      />
      {reply.needsSignature && (
        <Notice
          tone="info"
          icon="create"
          message={t('reply.signatureNeeded')}
        />
      )}
      {eSignModal}
    </Screen>
  );
}
