import { SignOutIcon } from '@phosphor-icons/react';
import { signOut } from '@tcscan/contracts/account';
import type { ReactElement } from 'react';
import { NavLink } from 'react-router';
import { forgetDrafts, hasDrafts } from '../features/tickets/drafts';
import { api, queryClient } from '../lib/api';
import { useAgent, useSession } from '../lib/session';
import { Mark } from './Mark';
import { SECTIONS, type ConsoleSection } from './sections';

const ITEM =
  'relative flex h-14 flex-col items-center justify-center gap-0.5 rounded-control text-xs text-ink-soft hover:text-ink max-md:min-w-11 max-md:grow shrink-0 md:w-full aria-[current=page]:bg-well aria-[current=page]:text-ink';

function RailLink({ path, label, icon: Glyph, useWaiting }: ConsoleSection): ReactElement {
  const waiting = useWaiting?.() ?? 0;
  return (
    <NavLink to={`/${path}`} className={ITEM}>
      <Glyph size={20} aria-hidden />
      {label}
      {waiting > 0 && (
        <span className="absolute top-1 left-1/2 ml-1.5 min-w-4.5 rounded-control bg-ink px-1 text-center font-mono font-semibold text-canvas">
          {waiting > 99 ? '99+' : waiting}
        </span>
      )}
    </NavLink>
  );
}

export function Rail(): ReactElement {
  const agent = useAgent();

  function leave(): void {
    if (hasDrafts(agent.id) && !confirm('Sign out and lose your unsent drafts?')) return;
    api(signOut).catch(() => undefined);
    forgetDrafts(agent.id);
    useSession.setState({ session: null, notice: null });
    queryClient.clear();
  }

  return (
    <nav className="flex shrink-0 items-center overflow-auto md:gap-1 bg-surface p-1.5 max-md:order-last max-md:border-t md:w-21 md:flex-col md:border-r">
      <Mark className="mt-2.5 mb-4 size-8 shrink-0 max-md:hidden" />
      {SECTIONS.map((section) => (
        <RailLink key={section.path} {...section} />
      ))}
      <button type="button" title={agent.email} onClick={leave} className={`${ITEM} md:mt-auto`}>
        <SignOutIcon size={20} aria-hidden />
        Sign out
      </button>
    </nav>
  );
}
