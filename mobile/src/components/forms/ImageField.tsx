import { noop } from 'es-toolkit';
import { useEffect, useEffectEvent, useState } from 'react';
import { Linking } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { PhotoAccessDeniedError, type PickedFile } from '../../services/filePicker';
import { Caption } from '../base/AppText';
import { Avatar, type AvatarProps } from '../base/Avatar';
import { Column, Row } from '../base/Layout';
import { Notice } from '../base/Notice';
import { TextButton } from '../base/TextButton';

interface ImageFieldProps extends Omit<AvatarProps, 'size'> {
  /** Null removes the image. */
  onChange: (file: PickedFile | null) => void;
  isSaving?: boolean;
}

/** Chooses a person's photo or a company's logo. */
export function ImageField({ onChange, isSaving, ...avatarProps }: ImageFieldProps): React.JSX.Element {
  const { filePicker, snackbar } = useServices();
  const [isAccessDenied, setIsAccessDenied] = useState(false);
  const noun = avatarProps.kind === 'person' ? 'photo' : 'logo';
  const buttonProps = { disabled: isSaving, offlineMessage: `Connect to change the ${noun}` };

  const acceptPendingImage = useEffectEvent((file: PickedFile | null) => file && onChange(file));
  useEffect(() => {
    filePicker.getPendingImage().then((file) => acceptPendingImage(file), noop);
  }, [filePicker]);

  const pickImage = async (): Promise<void> => {
    try {
      const file = await filePicker.pickImage();
      setIsAccessDenied(false);
      if (file) {
        onChange(file);
      }
    } catch (error) {
      if (error instanceof PhotoAccessDeniedError) {
        setIsAccessDenied(true);
      } else {
        snackbar.showMessage({ text: "That picture couldn't be opened. Try another one." });
      }
    }
  };

  return (
    <Column gap="md">
      <Row gap="lg">
        <Avatar {...avatarProps} size={72} />
        <Column gap="xs" isFlexible>
          <Row gap="xl" wraps>
            <TextButton
              {...buttonProps}
              label={`${avatarProps.imageUrl ? 'Change' : 'Add a'} ${noun}`}
              icon="image-outline"
              onPress={pickImage}
            />
            {avatarProps.imageUrl && (
              <TextButton
                {...buttonProps}
                label="Remove"
                aria-label={`Remove ${noun}`}
                color="error"
                onPress={() => onChange(null)}
              />
            )}
          </Row>
          <Caption>{isSaving ? 'Saving…' : 'Optional. JPG or PNG.'}</Caption>
        </Column>
      </Row>
      {isAccessDenied && (
        <Notice tone="warning" text={`Mauka can't open your photos. You can skip the ${noun}, or allow access.`}>
          <TextButton label="Settings" color="warning" onPress={() => Linking.openSettings()} />
        </Notice>
      )}
    </Column>
  );
}
