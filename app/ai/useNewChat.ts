import { useNavigation } from '@react-navigation/native';
import { useServices } from '@/hooks/useServices';

/** Opens a new conversation, with a question ready in its field if one is given. */
export function useNewChat(): (question?: string) => void {
  const { cipher } = useServices();
  const navigation = useNavigation();
  return (question) => navigation.navigate('Chat', { conversationId: cipher.newId(), question });
}
