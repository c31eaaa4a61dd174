export { EvidenceSection } from './EvidenceSection';
export { ShareEvidenceButton } from './ShareEvidenceButton';
export { SharePdfRow } from './SharePdfRow';
