/** Returns a listener that prints a line for each tenth of a job, which also reads well in a log. */
export function printProgress(job: string): (share: number) => void {
  let printedTenths = 0;

  return (share) => {
    const tenths = Math.floor(share * 10);
    if (tenths === printedTenths) return;

    printedTenths = tenths;
    console.log(`${job}: ${tenths * 10}%`);
  };
}
