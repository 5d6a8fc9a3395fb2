import {
  CONDITION_NAMES,
  CONDITIONS,
  conditionSchema,
  type Condition,
} from '@tcscan/contracts/cards';
import {
  getConsoleCard,
  pinFields,
  pinPrice,
  type ConsoleCard,
} from '@tcscan/contracts/console-cards';
import { useState, type ReactElement } from 'react';
import { toast } from 'sonner';
import { z } from 'zod';
import { useRead, useWrite } from '../../lib/api';
import { dollars } from '../../lib/format';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { Problem, Select, TextArea, TextField } from '../../ui/fields';
import { useForm } from '../../ui/form';
import { CardLine } from '../../ui/parts';
import { Loaded } from '../../ui/states';

const pinForm = pinFields.extend({
  market: z.preprocess((typed) => (typed ? Number(typed) : undefined), pinFields.shape.market),
  until: z.preprocess((typed) => typed || undefined, pinFields.shape.until),
});

interface PinProps {
  condition?: Condition;
  onClose: () => void;
}

function PinForm({ page, onClose, ...start }: PinProps & { page: ConsoleCard }): ReactElement {
  const [condition, setCondition] = useState(start.condition ?? 'NM');
  const { imported, pin } = page.prices.find((price) => price.condition === condition) ?? {};
  const save = useWrite(pinPrice, {
    quiet: true,
    onSuccess(_, { body }) {
      toast.success(`Pinned ${body.condition} at ${dollars(body.market)}`);
      onClose();
    },
  });
  const { errors, onSubmit } = useForm(pinForm, (body) =>
    save.mutateAsync({ params: { id: page.card.id }, body }),
  );
  return (
    <form noValidate onSubmit={onSubmit} className="flex flex-col gap-4">
      <CardLine card={page.card}>
        <span className="fact shrink-0 text-right">
          Imported {dollars(imported?.market ?? null)}
          {pin && <span className="block">Pinned {dollars(pin.market)}</span>}
        </span>
      </CardLine>
      <div className="grid grid-cols-2 items-start gap-3">
        <Select
          label="Condition"
          name="condition"
          value={condition}
          onChange={({ target }) => setCondition(conditionSchema.parse(target.value))}
        >
          {CONDITIONS.map((option) => (
            <option key={option} value={option}>
              {CONDITION_NAMES[option]}
            </option>
          ))}
        </Select>
        <TextField
          autoFocus
          label="Price in US$"
          name="market"
          type="number"
          step="0.01"
          error={errors.market}
        />
      </div>
      <TextArea
        label="Reason"
        name="reason"
        placeholder="For agents. It stays in the audit trail, so name no user."
        error={errors.reason}
      />
      <TextField label="Last day (optional)" name="until" type="date" error={errors.until} />
      <p className="text-ink-soft">
        Every user sees it at once, as set by support. Imports do not change it.
      </p>
      <Problem>{errors.form}</Problem>
      <Button
        type="submit"
        variant="primary"
        label="Pin"
        className="self-end"
        disabled={save.isPending}
      />
    </form>
  );
}

export function PinDialog({ cardId, ...props }: PinProps & { cardId: string }): ReactElement {
  return (
    <Dialog title="Pin a price" onClose={props.onClose}>
      <Loaded query={useRead(getConsoleCard, { params: { id: cardId } })}>
        {(page) => <PinForm page={page} {...props} />}
      </Loaded>
    </Dialog>
  );
}
