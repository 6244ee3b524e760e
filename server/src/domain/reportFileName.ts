/** A bank's code can hold slashes or other characters that a file name cannot. */
export function getReportFileName(appraisalCode: string): string {
  return `${appraisalCode.replace(/[^\w-]+/g, '-').slice(0, 80)}.pdf`;
}
