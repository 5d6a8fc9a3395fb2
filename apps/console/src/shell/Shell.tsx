import type { ReactElement } from 'react';
import { Navigate, Route, Routes } from 'react-router';
import { UserPage } from '../features/users/UserPage';
import { useSession } from '../lib/session';
import { DiskWarning } from './DiskWarning';
import { Rail } from './Rail';
import { SECTIONS } from './sections';
import { SignIn } from './SignIn';

export function Shell(): ReactElement {
  const signedIn = useSession(({ session }) => session !== null);
  if (!signedIn) return <SignIn />;
  return (
    <div className="flex h-dvh flex-col">
      <DiskWarning />
      <div className="flex min-h-0 grow max-md:flex-col">
        <Rail />
        <main className="flex min-h-0 min-w-0 grow">
          <Routes>
            {SECTIONS.map(({ path, page }) => (
              <Route key={path} path={`/${path}/:id?`} Component={page} />
            ))}
            <Route path="/users/:id" Component={UserPage} />
            <Route path="*" element={<Navigate to="/tickets" replace />} />
          </Routes>
        </main>
      </div>
    </div>
  );
}
