/** `delivery` tells the app where people will find their code. */
export const createMailer = () => ({
  delivery: 'console',
  sendCode: (email, code) => console.log(`Sign-in code for ${email}: ${code}`),
});
