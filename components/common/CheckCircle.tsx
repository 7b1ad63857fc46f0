import Icon from './Icon';

/** Whatever holds it is the checkbox. */
export default function CheckCircle({checked}: {checked: boolean}) {
  return (
    <Icon
      name={checked ? 'check-circle' : 'circle-outline'}
      size={24}
      tone={checked ? 'accent' : 'soft'}
    />
  );
}
