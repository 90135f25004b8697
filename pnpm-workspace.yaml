packages:
  - core
  - api
  - mobile
  - staff
  - bench/api
# Any script installs first, so a fresh clone needs one command.
verifyDepsBeforeRun: install
onlyBuiltDependencies:
  - esbuild
ignoredBuiltDependencies:
  - unrs-resolver
