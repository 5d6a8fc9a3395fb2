import { useRef, type ComponentProps, type ReactElement } from 'react';
import { Button } from './Button';

interface FileButtonProps extends ComponentProps<typeof Button> {
  multiple?: boolean;
  onChoose: (pictures: File[]) => void;
}

/** Opens the system's chooser for pictures. */
export function FileButton({
  multiple,
  onChoose,
  onClick,
  ...button
}: FileButtonProps): ReactElement {
  const chooser = useRef<HTMLInputElement>(null);
  return (
    <>
      <input
        ref={chooser}
        hidden
        type="file"
        multiple={multiple}
        accept="image/jpeg,image/png,image/webp"
        onChange={({ target }) => {
          onChoose([...(target.files ?? [])]);
          target.value = '';
        }}
      />
      <Button
        {...button}
        onClick={(event) => {
          chooser.current?.click();
          onClick?.(event);
        }}
      />
    </>
  );
}
