import { useController, useWatch } from 'react-hook-form';
import { ImageField } from '../../../components/forms/ImageField';
import { PickerField } from '../../../components/forms/PickerField';
import { FormTextField } from '../../../components/forms/TextField';
import { useProfile, useSetPhoto } from '../../../data/profile';
import { useConfirmedAction } from '../../../hooks/useConfirmedAction';
import { CITY_OPTIONS } from '../../../lib/options';
import type { Confirmation } from '../../../services/services';
import type { ProfileFieldsProps } from '../profileForm';

const REMOVE_PHOTO_CONFIRMATION: Confirmation = {
  title: 'Remove your photo?',
  message: 'Companies will see your initials instead.',
  confirmLabel: 'Remove',
  isDestructive: true,
};

export function BasicsFields({ form: { control } }: ProfileFieldsProps): React.JSX.Element {
  const photoUrl = useProfile().data?.photoUrl ?? null;
  const setPhoto = useSetPhoto();
  const confirmAction = useConfirmedAction();
  const name = useWatch({ control, name: 'name' });
  const { field: city, fieldState: cityState } = useController({ control, name: 'currentCity' });

  return (
    <>
      <ImageField
        kind="person"
        name={name}
        imageUrl={photoUrl}
        isSaving={setPhoto.isPending}
        onChange={(file) =>
          file ? setPhoto.mutate(file) : confirmAction(REMOVE_PHOTO_CONFIRMATION, () => setPhoto.mutate(null))
        }
      />
      <FormTextField
        control={control}
        name="name"
        label="Full name"
        placeholder="As on your résumé"
        autoComplete="name"
        autoCapitalize="words"
      />
      <PickerField
        label="Current city"
        placeholder="Choose your city"
        options={CITY_OPTIONS}
        value={city.value}
        onChange={city.onChange}
        error={cityState.error?.message}
      />
    </>
  );
}
