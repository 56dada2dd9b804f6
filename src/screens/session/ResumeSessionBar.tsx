export function ResumeSessionBar() {
  return null;
}
