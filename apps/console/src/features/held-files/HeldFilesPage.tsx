import { HandPalmIcon } from '@phosphor-icons/react';
import {
  countHeldFiles,
  discardHeldFile,
  listHeldFiles,
  releaseHeldFile,
  type HeldFile,
} from '@tcscan/contracts/held-files';
import type { ReactElement } from 'react';
import { usePages, useRead, useWrite } from '../../lib/api';
import { day, dayAndTime } from '../../lib/format';
import { Button } from '../../ui/Button';
import { Page } from '../../ui/layouts';
import { Tag } from '../../ui/parts';
import { Empty, Paged } from '../../ui/states';

export const useHeldFiles = (): number | undefined => useRead(countHeldFiles).data?.waiting;

/** For one file or, with `count`, for it and all that are older. */
function Decision({ id, count }: { id: string; count?: number }): ReactElement {
  const [release, discard] = [useWrite(releaseHeldFile), useWrite(discardHeldFile)];
  const request = { params: { id }, body: { andOlder: count !== undefined } };
  const [all, files] = count ? [` all ${count}`, `all ${count} files`] : ['', 'this file'];
  return (
    <fieldset
      disabled={release.isPending || discard.isPending}
      className="flex shrink-0 flex-wrap gap-2"
    >
      <Button
        label={`Discard${all}`}
        onClick={() =>
          confirm(`Discard ${files}? The cards keep their last prices.`) && discard.mutate(request)
        }
      />
      <Button
        variant="danger"
        label={`Release${all}`}
        onClick={() =>
          confirm(`Import ${files}? Users will see these prices, also in their totals.`) &&
          release.mutate(request)
        }
      />
    </fieldset>
  );
}

function HeldEntry({ file }: { file: HeldFile }): ReactElement {
  const { id, name, date, reason, heldAt, released } = file;
  return (
    <li className="flex flex-wrap items-center justify-between gap-3 border-b py-4">
      <div className="flex min-w-0 grow basis-80 flex-col gap-1 wrap-anywhere">
        <p className="font-mono text-[13px]">{name}</p>
        <p className="font-bold first-letter:uppercase">{reason}.</p>
        <p className="fact">
          {date ? `Prices of ${day(date)}` : 'Undated'} · held {dayAndTime(heldAt)}
        </p>
      </div>
      {released ? <Tag>Importing</Tag> : <Decision id={id} />}
    </li>
  );
}

export function HeldFilesPage(): ReactElement {
  const waiting = useHeldFiles() ?? 0;
  const empty = (
    <Empty
      icon={HandPalmIcon}
      title="Nothing is held"
      message="When the sync brings prices that cannot be believed, their files wait here and users keep the last good ones."
    />
  );
  return (
    <Page title="Held files">
      <Paged query={usePages(listHeldFiles)} empty={empty}>
        {(files) => (
          <>
            <div className="flex flex-wrap items-center justify-between gap-3">
              <p className="grow basis-80 text-ink-soft">
                Users still see the last good prices. Release a file only if the marketplace really
                shows its prices; a sound day goes in by itself.
              </p>
              {waiting > 1 && files[0] && <Decision id={files[0].id} count={waiting} />}
            </div>
            <ul aria-label="Held files" className="border-t">
              {files.map((file) => (
                <HeldEntry key={file.id} file={file} />
              ))}
            </ul>
          </>
        )}
      </Paged>
    </Page>
  );
}
