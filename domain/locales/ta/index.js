import documents from './documents.json' with { type: 'json' };
import messages from './messages.json' with { type: 'json' };
import terms from './terms.json' with { type: 'json' };

export default { documents, messages, terms };
