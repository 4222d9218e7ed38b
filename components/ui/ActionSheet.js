import { ListGroup } from './ListGroup.js';
import { ListRow } from './ListRow.js';
import { Sheet } from './Sheet.js';

/** A sheet of `actions`, each holding the props of a `ListRow`. Choosing one closes the sheet. */
export function ActionSheet({ title, actions, onClose, children }) {
  function runAction(action) {
    onClose();
    action.onPress();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      {children}
      <ListGroup>
        {actions.map((action, index) => (
          <ListRow key={index} {...action} onPress={() => runAction(action)} />
        ))}
      </ListGroup>
    </Sheet>
  );
}
