import { BellIcon } from '@phosphor-icons/react';
import { getAgentSettings, setAgentSettings } from '@tcscan/contracts/console';
import { useState, type ReactElement } from 'react';
import { z } from 'zod';
import { useRead, useWrite } from '../../lib/api';
import { useAgent } from '../../lib/session';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { Checkbox, Problem } from '../../ui/fields';
import { useForm } from '../../ui/form';
import { Loaded } from '../../ui/states';

const ticked = z.stringbool().default(false);
const settingsForm = z.object({ mailNew: ticked, mailMine: ticked });

function MailSettings({ onClose }: { onClose: () => void }): ReactElement {
  const save = useWrite(setAgentSettings, { quiet: true, onSuccess: onClose });
  const { errors, onSubmit } = useForm(settingsForm, (body) => save.mutateAsync({ body }));
  return (
    <Dialog title="E-mail me" onClose={onClose}>
      <p className="text-ink-soft wrap-anywhere">To {useAgent().email}, when:</p>
      <Loaded query={useRead(getAgentSettings)}>
        {({ mailNew, mailMine }) => (
          <form key={`${mailNew} ${mailMine}`} onSubmit={onSubmit} className="flex flex-col gap-2">
            <Checkbox name="mailNew" defaultChecked={mailNew}>
              A new ticket arrives
            </Checkbox>
            <Checkbox name="mailMine" defaultChecked={mailMine}>
              A ticket is assigned to me, or its user writes in one of mine
            </Checkbox>
            <Problem>{errors.form}</Problem>
            <Button type="submit" variant="primary" label="Save" className="self-end" />
          </form>
        )}
      </Loaded>
    </Dialog>
  );
}

export function AgentMailButton(): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        iconOnly
        variant="ghost"
        icon={BellIcon}
        label="E-mail me"
        onClick={() => setOpen(true)}
      />
      {open && <MailSettings onClose={() => setOpen(false)} />}
    </>
  );
}
