import { ArrowLeftIcon } from '@phosphor-icons/react';
import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { Link, useLocation } from 'react-router';
import { buttonStyles } from './Button';

interface Titled {
  title: string;
  actions?: ReactNode;
  children: ReactNode;
}

function Heading({ title, actions }: Omit<Titled, 'children'>): ReactElement {
  return (
    <header className="flex min-h-9 items-center justify-between gap-3">
      <title>{`${title} · Support console`}</title>
      <h1 className="text-2xl font-bold">{title}</h1>
      {actions}
    </header>
  );
}

/** One scrolling column. */
export function Page({ title, actions, children }: Titled): ReactElement {
  return (
    <div className="min-w-0 grow overflow-y-auto">
      <div className="mx-auto flex max-w-5xl flex-col gap-6 p-4 md:px-8 md:pb-10">
        <Heading title={title} actions={actions} />
        {children}
      </div>
    </div>
  );
}

/** From the chosen item to its queue, on a screen too narrow for both. */
export function BackLink({ to, label }: { to: string; label: string }): ReactElement {
  const { search } = useLocation();
  return (
    <Link
      to={{ pathname: to, search }}
      aria-label={label}
      className={buttonStyles({ variant: 'ghost', className: '-ml-2 lg:hidden' })}
    >
      <ArrowLeftIcon size={20} aria-hidden />
    </Link>
  );
}

interface QueueLayoutProps extends Titled {
  filters: ReactNode;
  queue: ReactNode;
  /** An item is open, so a narrow screen shows it in place of the queue. */
  chosen: boolean;
}

/** A queue, with the chosen item beside it. */
export function QueueLayout(props: QueueLayoutProps): ReactElement {
  const { title, actions, filters, queue, chosen, children } = props;
  return (
    <>
      <div
        className={clsx(
          'flex w-full shrink-0 flex-col lg:w-90 lg:border-r',
          chosen && 'max-lg:hidden',
        )}
      >
        <div className="flex flex-col gap-3 border-b p-4">
          <Heading title={title} actions={actions} />
          {filters}
        </div>
        <div className="flex grow flex-col overflow-y-auto">{queue}</div>
      </div>
      <div className={clsx('@container flex min-w-0 grow', !chosen && 'max-lg:hidden')}>
        {children}
      </div>
    </>
  );
}
