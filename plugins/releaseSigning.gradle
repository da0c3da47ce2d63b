// Signs a release with the key that four Gradle properties name, and fails it without them.
def propertyNames = [
  'TETHERLINE_STORE_FILE',
  'TETHERLINE_STORE_PASSWORD',
  'TETHERLINE_KEY_ALIAS',
  'TETHERLINE_KEY_PASSWORD',
]
def missingNames = propertyNames.findAll { !project.findProperty(it) }

def releaseSigning = android.signingConfigs.create('release')
android.buildTypes.getByName('release').signingConfig = releaseSigning

if (missingNames.isEmpty()) {
  releaseSigning.storeFile = file(project.property('TETHERLINE_STORE_FILE'))
  releaseSigning.storePassword = project.property('TETHERLINE_STORE_PASSWORD')
  releaseSigning.keyAlias = project.property('TETHERLINE_KEY_ALIAS')
  releaseSigning.keyPassword = project.property('TETHERLINE_KEY_PASSWORD')
}

def verifyReleaseSigning = tasks.register('verifyReleaseSigning') {
  doLast {
    if (!missingNames.isEmpty()) {
      throw new GradleException(
        "A release needs the Gradle properties ${missingNames.join(', ')}. See docs/android-build.md."
      )
    }
  }
}

tasks.matching { it.name == 'preReleaseBuild' }.configureEach { it.dependsOn(verifyReleaseSigning) }
