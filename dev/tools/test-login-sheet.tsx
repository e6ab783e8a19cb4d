import type { ReactElement } from 'react';

import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { showErrorToast } from '@/components/ui/toast';
import { useAppServices } from '@/hooks/app/use-app-services';

import { signInWithTestLogin } from '../test-logins/sign-in';
import { TEST_LOGINS, type TestLogin } from '../test-logins/test-logins';

interface TestLoginSheetProps {
  visible: boolean;
  onClose: () => void;
}

export function TestLoginSheet({
  visible,
  onClose,
}: TestLoginSheetProps): ReactElement {
  const services = useAppServices();

  function selectLogin(login: TestLogin): void {
    onClose();
    signInWithTestLogin(services, login).catch(showErrorToast);
  }

  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      title="Test logins"
      description="Each one signs in as that person's phone, with their chats."
    >
      <ListGroup>
        {Object.values(TEST_LOGINS).map((login) => (
          <ListRow
            key={login.id}
            title={login.displayName}
            value={`@${login.username}`}
            onPress={() => selectLogin(login)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
