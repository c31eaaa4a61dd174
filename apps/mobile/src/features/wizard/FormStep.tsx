import Smartphone from 'lucide-react-native/icons/smartphone';
import { useRef, useState } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import type { KycForm, Language } from '@/api';
import { Button, Notice, QueryFallback, Text } from '@/components';
import { useExitLock } from '@/features/appLock';
import { isForeigner } from '@/features/identity';
import {
  FormPage,
  FormQuestions,
  initialAnswerValues,
  listUnanswered,
  SignatureBox,
  toFormAnswers,
  useKycForm,
} from '@/features/kycForm';
import { createSignatureFile } from '@/features/sync';
import { playHaptic } from '@/feedback';
import { getTranslator, useTranslation } from '@/i18n';

import { omitFile, SKIPPABLE_FIELDS, updateFields } from './draft';
import type { StepProps } from './steps';
import { StepScreen } from './StepScreen';

export function FormStep(props: StepProps) {
  const query = useKycForm();
  if (query.data) return <SigningScreen {...props} form={query.data} />;

  const { draft, navigation, onComplete } = props;
  return (
    <StepScreen {...navigation} onLater={() => onComplete(draft)}>
      <QueryFallback query={query} />
    </StepScreen>
  );
}

/** The screen that the customer holds. Its texts follow the form's language, not the app's. */
function SigningScreen({
  draft,
  navigation,
  onComplete,
  form,
}: StepProps & { readonly form: KycForm }) {
  const appLanguage = useTranslation().language;
  const [language, setLanguage] = useState<Language>(
    isForeigner(draft.fields.identity) ? 'en' : appLanguage
  );
  const [openedAt] = useState(Date.now);
  const [values, setValues] = useState(initialAnswerValues);
  const [signaturePng, setSignaturePng] = useState<Uint8Array>();
  const [isDrawing, setIsDrawing] = useState(false);
  const [showsErrors, setShowsErrors] = useState(false);
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const requireUnlock = useExitLock();
  const { t } = getTranslator(language);
  const unanswered = listUnanswered(values, form.asks_risk_questions);
  const hasAllAnswers = unanswered.length === 0;

  async function submitForm() {
    if (!hasAllAnswers || !signaturePng) {
      playHaptic('error');
      setShowsErrors(true);
      // The questions and the signature box are at the end of the form.
      scrollRef.current?.scrollToEnd();
      return;
    }
    const signature = createSignatureFile(signaturePng);
    const answers = {
      ...toFormAnswers(values),
      form_version: form.version,
      language,
      omitted_fields: SKIPPABLE_FIELDS.filter((name) => draft.fields[name] === undefined),
      signature_hash: signature.sha256,
    };
    await onComplete({
      ...updateFields(draft, { form: answers }),
      files: [...omitFile(draft.files, 'signature'), signature],
    });
  }

  return (
    <StepScreen
      {...navigation}
      onBack={navigation.onBack && requireUnlock(navigation.onBack)}
      title={form[language].title}
      layout="scroll"
      scrollRef={scrollRef}
      isScrollEnabled={!isDrawing}
      hasChanges={signaturePng !== undefined || values !== initialAnswerValues}
      onLater={signaturePng ? undefined : () => onComplete(draft)}
      footer={
        <>
          {showsErrors && !(hasAllAnswers && signaturePng) && (
            <Notice
              tone="error"
              message={t(
                hasAllAnswers ? 'wizard.form.signatureRequired' : 'wizard.form.answersRequired'
              )}
            />
          )}
          <Button label={t('wizard.form.submit')} onPress={submitForm} />
        </>
      }>
      <Notice
        tone="accent"
        icon={Smartphone}
        message={t('wizard.form.instruction')}
        action={{
          label: t('wizard.form.otherLanguage'),
          onPress: () => setLanguage(language === 'tr' ? 'en' : 'tr'),
        }}
      />
      <FormPage text={form[language]} language={language} date={openedAt} fields={draft.fields}>
        <FormQuestions
          form={form}
          language={language}
          values={values}
          unanswered={showsErrors ? unanswered : []}
          onChange={setValues}
        />
        <Text variant="caption" color="textSecondary">
          {form[language].declaration}
        </Text>
        <SignatureBox
          language={language}
          hasError={showsErrors && !signaturePng}
          onChange={setSignaturePng}
          onTouchChange={setIsDrawing}
        />
      </FormPage>
    </StepScreen>
  );
}
