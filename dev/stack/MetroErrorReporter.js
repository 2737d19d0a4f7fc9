/** Prints only Metro's failures, because its progress lines would bury the other processes' output. */
module.exports = class MetroErrorReporter {
  update({error}) {
    if (error) {
      console.error(error.message);
    }
  }
};
