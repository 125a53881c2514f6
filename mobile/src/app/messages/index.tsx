export { ConversationsScreen as default } from "@/features/messages/components/ConversationsScreen";
