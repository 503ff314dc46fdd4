export const pickFile = () =>
  new Promise((resolve) => {
    const input = document.createElement('input');
    function finish() {
      resolve(input.files[0] ?? null);
      input.remove();
    }
    Object.assign(input, { type: 'file', accept: '.csv,.tsv,.txt,.xlsx', hidden: true });
    for (const event of ['change', 'cancel']) input.addEventListener(event, finish);
    // Safari forgets an input that is not in the page.
    document.body.append(input);
    input.click();
  });
