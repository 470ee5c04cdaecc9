export { InviteForm } from './components/InviteForm';
export { useContacts } from './hooks/useContacts';
export { ContactsScreen } from './screens/ContactsScreen';
