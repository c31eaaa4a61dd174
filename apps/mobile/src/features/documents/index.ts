export { IssuePromptHost } from './issuing/IssuePromptHost';
export { useFailedDocumentItems } from './list/useFailedDocumentItems';
export {
  openDocument,
  startBulkInvoice,
  startFromMovement,
  type MovementSource,
} from './navigation';
