export default function LeaveEvidence(_props: { id: string }): null {
  return null;
}
