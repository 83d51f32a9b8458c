import House from 'lucide-react-native/icons/house';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AddressSuggestions } from '@/components/common/address-suggestions';
import { Button } from '@/components/ui/button';
import { Card, Section } from '@/components/ui/card';
import { FieldError } from '@/components/ui/field-error';
import { FormTextField } from '@/components/ui/form-fields';
import { OptionCard, OptionGroup } from '@/components/ui/option-card';
import { Spinner } from '@/components/ui/spinner';
import { Text } from '@/components/ui/text';
import type { DetailsForm } from '@/hooks/use-details-form';
import { formatMargin } from '@/lib/format';
import { isAwayFrom } from '@/lib/requests/place';
import { locateAfresh } from '@/services/whereabouts';

const icons = { home: House, here: LocateFixed, typed: MapPin };

interface PlaceChooserProps {
  details: DetailsForm;
  onSubmit: () => void;
}

export function PlaceChooser({ details, onSubmit }: PlaceChooserProps) {
  const { t } = useTranslation('requests');
  const { form, home, located, options, kind } = details;
  const mustAsk = located !== null && options.suggested === null;
  const hasNoPosition = located !== null && !options.here;
  const title = t(mustAsk ? 'place.which' : 'place.question');

  function explain() {
    if (mustAsk && isAwayFrom(home, located.fix)) return t('place.away');
    return hasNoPosition ? t(`place.no_fix.${located.reason ?? 'too_rough'}`) : undefined;
  }

  return (
    <Section title={title} hint={explain()}>
      {located ? null : (
        <View role="status" className="flex-row items-center gap-3 px-1 py-2">
          <Spinner tone="info" />
          <Text>{t('place.locating')}</Text>
        </View>
      )}
      <FieldError message={details.isUnanswered ? t('place.choose') : undefined} />
      {options.kinds.length > 1 || !kind ? (
        <PlaceCards
          title={title}
          home={home}
          located={located}
          options={options}
          kind={kind}
          choose={details.choose}
        />
      ) : null}
      {kind === 'typed' ? (
        <Card>
          <FormTextField
            control={form.control}
            name="address"
            label={t('place.address')}
            hint={t('place.address_hint')}
            autoComplete="street-address"
            autoCorrect={false}
            onSubmitEditing={onSubmit}
          />
          <AddressSuggestions suggestions={details.suggestions} onPick={details.takeSuggestion} />
        </Card>
      ) : null}
      {hasNoPosition ? (
        <Button
          variant="link"
          tone="info"
          icon={LocateFixed}
          label={t('place.locate_again')}
          onPress={locateAfresh}
        />
      ) : null}
    </Section>
  );
}

type PlaceCardsProps = Pick<DetailsForm, 'home' | 'located' | 'options' | 'kind' | 'choose'> & {
  title: string;
};

const PlaceCards = memo(function PlaceCards({
  title,
  home,
  located,
  options,
  kind,
  choose,
}: PlaceCardsProps) {
  const { t } = useTranslation('requests');
  const hints = {
    home: home?.address,
    here: t('place.here_hint', { margin: formatMargin(located?.fix?.accuracyM ?? 0) }),
    typed: undefined,
  };
  return (
    <OptionGroup label={title}>
      {options.kinds.map((option) => (
        <OptionCard
          key={option}
          icon={icons[option]}
          label={t(options.kinds.length > 1 ? `place.${option}` : 'place.typed_only')}
          hint={hints[option]}
          selected={option === kind}
          onPress={() => choose(option)}
        />
      ))}
    </OptionGroup>
  );
});
