import {cardMailSchema, typedCardLinkSchema} from '@roadside/core/contract/memberCards'
import type {ReactElement} from 'react'

import {Finished} from '@/components/account/Finished'
import {Button} from '@/components/ui/Button'
import {FailureNotice} from '@/components/ui/FailureNotice'
import {Screen} from '@/components/ui/Screen'
import {Text} from '@/components/ui/Text'
import {FormTextField} from '@/forms/FormTextField'
import {SubmitButton} from '@/forms/SubmitButton'
import {useServerForm} from '@/forms/useServerForm'
import {useSingleMutation} from '@/hooks/useSingleMutation'
import {useTranslate} from '@/hooks/useTranslate'
import {askForCardLink, linkCard} from '@/stores/account/confirmations'

export function LinkCardForm(): ReactElement {
  const t = useTranslate()
  const form = useServerForm(typedCardLinkSchema, {memberNumber: '', birthDate: ''}, linkCard)
  const mail = useSingleMutation({mutationFn: askForCardLink})

  async function askByMail(): Promise<void> {
    form.clearErrors('birthDate')
    if (await form.trigger('memberNumber', {shouldFocus: true})) {
      mail.mutate(cardMailSchema.parse(form.getValues()))
    }
  }

  if (form.accepted) {
    return <Finished title={t('account.cardLinked')} text={t('account.cardLinkedText')} />
  }
  if (mail.isSuccess) {
    const text = t('account.cardMailSent', mail.variables)
    return <Finished icon="email-outline" title={t('account.linkSent')} text={text} />
  }
  return (
    <Screen
      footer={<SubmitButton form={form} label={t('account.linkCard')} testID="card-submit" />}
    >
      <Text ink="soft">{t('account.linkCardText')}</Text>
      <FormTextField
        control={form.control}
        name="memberNumber"
        label={t('account.cardNumber')}
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('birthDate')}
        testID="card-number"
      />
      <FormTextField
        control={form.control}
        name="birthDate"
        label={t('account.birthDate')}
        hint={t('account.birthDateHint')}
        inputMode="decimal"
        enterKeyHint="done"
        onSubmitEditing={form.submit}
        testID="card-birth-date"
      />
      <Text variant="small" ink="soft">
        {t('account.cardMailText')}
      </Text>
      <FailureNotice failure={mail.error} />
      <Button
        label={t('account.cardMail')}
        icon="email-outline"
        look="outlined"
        busy={mail.isPending}
        onPress={() => void askByMail()}
        testID="card-mail"
      />
    </Screen>
  )
}
